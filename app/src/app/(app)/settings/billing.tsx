export { BillingScreen as default } from '@/payments/billing-screen';
