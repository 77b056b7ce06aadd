export const CAMPAIGNS_PATH = '/contacts/campaigns';
export const BULK_MESSAGE_PATH = `${CAMPAIGNS_PATH}/new`;

export function campaignPath(id: string): string {
  return `${CAMPAIGNS_PATH}/${id}`;
}
