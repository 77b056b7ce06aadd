import type { Business } from '@sbm/contract';
import { hire, mailDomain } from './hiring.ts';
import type { SampleTools } from './week.ts';

const NAMES = `Aaron Feld, Abby Lindgren, Adrian Mota, Alma Reyes, Andre Toussaint, Beth Kowalski,
  Bo Nakamura, Caleb Strand, Camila Duarte, Cody Pruitt, Darnell Hughes, Deepa Rao, Diego Salas,
  Eli Rosen, Erin Gallagher, Farah Haddad, Felix Amador, Gina Marchetti, Grant Oyelaran, Hana Sato,
  Hector Ybarra, Imani Brooks, Ivan Petrov, Jade Tran, Jamal Carter, Joanna Pike, Kai Mahoe,
  Kendra Willis, Lena Fischer, Leo Castellano, Malik Osei, Marisol Vega, Mei Zhou, Nate Dunleavy,
  Noor Rahman, Olga Sorokin, Omar Siddiqui, Paige Sutter, Quinn Avery, Rafael Pinto, Rosa Cardenas,
  Sam Yazzie, Shauna Doyle, Theo Baptiste, Uma Pillai, Victor Huang, Wendy Sloan, Xavier Boone,
  Yara Mansour, Zach Hollis`.split(/,\s+/);

/** Hires until the product says that the team is full. */
export async function fillTeam(tools: SampleTools, businessId: string): Promise<Business> {
  const transact = tools.server.transactAt(tools.clock);
  const readBusiness = (): Promise<Business> =>
    transact({ businessId }, (tx) => Promise.resolve(tx.business));

  const domain = await mailDomain(tools, await readBusiness());
  for (const name of NAMES) {
    const outcome = await transact({ businessId }, (tx) => hire(tx, tools, { name, domain }));
    if (outcome === 'team_limit') break;
  }
  return readBusiness();
}
