export { BusinessScreen as default } from '@/business';
