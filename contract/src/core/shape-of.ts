// What the app's forms take from zod. An import of their own would bring a browser a second copy.
export { array, boolean, enum, int, iso, NEVER, object, string } from 'zod';
