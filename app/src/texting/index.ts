export { AREA_CODE_DRAFT, NumberSearch } from './number-search';
export { TextingHoursScreen } from './texting-hours-screen';
