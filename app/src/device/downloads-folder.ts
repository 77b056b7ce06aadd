import { Directory, Paths } from 'expo-file-system';

/** Where a phone holds voicemails and exports while they are played or shared. */
export const downloadsFolder = (): Directory => new Directory(Paths.cache, 'downloads');
