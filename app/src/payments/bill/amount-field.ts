import { typeScale } from '@/ui';

const { fontSize, fontFamily } = typeScale.title;

export const amountField = {
  label: 'Amount',
  placeholder: '$0.00',
  inputMode: 'decimal',
  selectTextOnFocus: true,
  style: { fontSize, fontFamily },
} as const;
