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

// The opt-outs that are more than a "Yes": only the customer lifts the one, and nothing passes the other.
export const TEXTED_STOP = 'Texted STOP';
export const BLOCKED = 'Number blocked';
