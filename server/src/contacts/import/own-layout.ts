/** The header of our own export. Under it, every value is read back just as it stands. */
export const OWN_HEADERS = [
  'Name',
  'Phone',
  'E-mail',
  'Address',
  'Tags',
  'Notes',
  'Is a customer',
  'Opted out of texts',
];

/** An opt-out that only the customer can lift. */
export const TEXTED_STOP = 'Texted STOP';
