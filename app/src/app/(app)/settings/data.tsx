export { OwnDataScreen as default } from '@/business/own-data-screen';
