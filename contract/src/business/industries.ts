export const industries = {
  plumbing: 'Plumbing',
  hvac: 'HVAC',
  electrical: 'Electrical work',
  cleaning: 'Cleaning',
  lawn_care: 'Lawn care',
  landscaping: 'Landscaping',
  tree_care: 'Tree care',
  pool_service: 'Pool service',
  moving: 'Moving',
  handyman: 'Handyman services',
  general_contracting: 'General contracting',
  appliance_repair: 'Appliance repair',
  painting: 'Painting',
  pest_control: 'Pest control',
  roofing: 'Roofing',
  healthcare: 'Healthcare',
  professional_services: 'Professional services',
  other: 'Something else',
} as const;

export type Industry = keyof typeof industries;
