import { z } from 'zod';

const ANYONE = 'anyone';

function domainIn(rule: string): string {
  return rule.replace(/^\*?@/, '');
}

export function isCreatorRule(rule: string): boolean {
  return (
    rule === ANYONE || z.email().safeParse(rule).success || z.regexes.domain.test(domainIn(rule))
  );
}

/** A domain does not include its subdomains. Rules and addresses are in lower case. */
export function isCreator(rules: string[], email: string): boolean {
  return rules.some(
    (rule) => rule === ANYONE || rule === email || email.endsWith(`@${domainIn(rule)}`),
  );
}
