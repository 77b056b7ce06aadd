export { PaymentsScreen as default } from '@/payments/books/payments-screen';
