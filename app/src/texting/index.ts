export { AREA_CODE_DRAFT, NumberSearch } from './number-search';
