// What a header means. One set of rules serves every source.
import type { ColumnMeaning } from '@sbm/contract';
import { anyOf, FAX, MOBILE, NOT_MAIN, PHONE, SOMEONE_ELSE, TEXTS, wordsOf } from './words.ts';

const ANY_PHONE = `${PHONE}|${MOBILE}`;
const EMAIL = 'email|emailaddress|correo|courriel|^mail$|adresse (?:mail|electronique)';
const PERSON =
  'customer|cust|client|cliente|contact|contacto|patient|paciente|person|member|lead|guest|homeowner|parent|guardian|resident|tenant|subscriber|invitee|recipient';
const ADDRESS = 'address|addr|direccion|domicilio|adresse';
const STREET = 'street|calle|rue';
const MESSAGES = `${TEXTS}|${ANY_PHONE}|notification|message|messaging|contact|marketing`;
const REFUSES = 'opt(?:ed)? ?out|unsubscribed?|unsub|disabled|off|blocked|stop';
const AGREES =
  'opt(?:ed)? ?in|consent|enabled|allow|allowed|accept|ok|okay|can|permission|subscribed?|subscriber status|subscription|acepta|accepte';
const ABOUT_THE_RECORD =
  'id|uuid|guid|date|time|timestamp|created|updated|modified|changed|since|count|total|score|source|url|ip|verified|phonetic|yomi|fecha';

/** The whole header, apart from words such as "customer" or "primary" around it. */
function just(words: string): RegExp {
  const padding = `${PERSON}|primary|main|billing|what|is|your|the|of|del?|du|s|1|required|optional`;
  return new RegExp(`^(?:(?:${padding})s? )*(?:${words})s?(?: (?:${padding}))*$`);
}

/** The first rule whose patterns all match decides. */
const RULES: [ColumnMeaning, ...RegExp[]][] = [
  ['otherPhone', /\b(day|night) time\b/, anyOf(PHONE)],
  ['optedOut', anyOf(REFUSES, 'do not'), anyOf(TEXTS)],
  ['ignore', anyOf(ABOUT_THE_RECORD, SOMEONE_ELSE)],
  ['ignore', anyOf('(?:account|acct|invoice|order|job|license|card|serial|ref) (?:number|no|num)')],
  ['doNotService', anyOf('(?:do not|dont|no) (?:service|serve|book)|banned|blacklist(?:ed)?')],
  ['optedOut', anyOf(`(?:do not|dont|no|ne pas) (?:${TEXTS}|message|contact|contact[ae]r)|dnc`)],
  ['textPhone', anyOf(TEXTS), anyOf(`(?:${ANY_PHONE}|number)$`)],
  ['textsAllowed', anyOf(AGREES, 'status'), anyOf(TEXTS)],
  // Leaving a mailing list says nothing about texts.
  ['ignore', anyOf(EMAIL), anyOf(REFUSES, AGREES, 'not|status|type|label|name|domain|marketing')],
  ['optedOut', anyOf(REFUSES), anyOf(MESSAGES)],
  ['optedOut', just('(?:is )?(?:opt(?:ed)? ?out|unsubscribed?|blocked|do not call)')],
  ['textsAllowed', anyOf(AGREES), anyOf(MESSAGES)],
  [
    'textsAllowed',
    just(`(?:(?:${TEXTS}) )?notification(?:s on)?|(?:${TEXTS}) reminder|opt(?:ed)? ?in`),
  ],
  ['archived', just('(?:is )?(?:archived?|inactive|archivado|inactivo|inactif)')],
  ['isCustomer', /^(is|is a|existing|past|current|es) (customer|client|cliente)$/],
  ['status', just('status|(?:is )?active|lifecycle stage|estatus|statut|activo|actif')],

  ['callingCode', anyOf('(?:country|dial|dialing|calling) code|indicatif'), /^(?!.*address)/],
  ['areaCode', anyOf('area code|lada'), /^(?!.*\b(with|incl|including)\b)/],
  ['phoneLabel', anyOf(ANY_PHONE), anyOf('type|label|kind|tipo')],
  ['ignore', anyOf(ANY_PHONE), anyOf('carrier|provider|status|country')],
  ['detail', anyOf(ANY_PHONE, ADDRESS), anyOf('note|comment')],
  ['extension', /^(?!.*\b(and|with)\b).*\b(ext|extension|poste)( \d)?$/],
  ['phone', new RegExp(`\\b(${PHONE}) (or |and )?fax`)],
  ['fax', anyOf(FAX)],
  ['textPhone', anyOf(TEXTS), anyOf(ANY_PHONE, 'number')],
  ['textPhone', just('sms')],
  ['mobile', anyOf(MOBILE)],
  ['otherPhone', anyOf(PHONE), anyOf(NOT_MAIN, '[2-9]')],
  ['otherPhone', anyOf('landline|pager|callback')],
  [
    'phone',
    anyOf(PHONE, 'contact (?:number|no|info|information|detail)|best number|numero de contacto'),
  ],
  ['otherEmail', anyOf(EMAIL), anyOf('other|additional|alt|alternate|secondary|cc|[2-9]')],
  ['email', anyOf(EMAIL)],

  ['ignore', anyOf(ADDRESS), /\b(type|label|name|company)$|\d billing$/],
  ['address', anyOf(ADDRESS), anyOf('formatted|full|complete|completa')],
  ['city', anyOf('city|town|locality|suburb|ciudad|municipio|localidad|ville')],
  ['zip', anyOf('zip|zipcode|post(?:al)? ?code|(?:codigo|code) postal|^cp$|^postal$')],
  ['country', anyOf('country|pais|^pays$')],
  ['state', anyOf('state|province|prov|region|estado|provincia|^st$')],
  ['street2', anyOf(`(?:${ADDRESS}|${STREET}|line) [23]$`, 'extended address|p ?o box')],
  ['street2', /\b(apt|apartment|suite|unit|apto|appartement)( number| no)?$/],
  ['street', anyOf(STREET)],
  ['address', anyOf(ADDRESS, '(?:service|job) (?:location|site)$|^property$|^(?:bill|ship) to$')],

  ['name', just('first (?:name )?(?:and )?last(?: name)?|last (?:name )?first(?: name)?')],
  ['name', just('nombres? y apellido|nom (?:et )?prenom|prenom (?:et )?nom|name last first')],
  [
    'firstName',
    just('(?:first|given|fore|f) ?name|(?:name )?first|prenom|primer nombre|nombre de pila'),
  ],
  ['middleName', just('(?:middle|additional) ?name|middle(?: initial)?|mi|segundo nombre')],
  ['lastName', just('(?:last|family|sur|l) ?name|(?:name )?last|nom de famille')],
  ['lastName', anyOf('apellido')],
  [
    'company',
    just(
      '(?:associated )?(?:company|business|organi[sz]ation|org)(?: 1)?(?: ?name)?|account name|(?:nombre de la )?empresa|negocio|compania|(?:nom de l)?entreprise|societe|compagnie',
    ),
  ],
  [
    'name',
    just(`(?:full|display|^owners?)? ?name|nombre(?: completo)?|nom(?: complet)?|who|${PERSON}`),
  ],
  ['tags', anyOf('tag|etiqueta|etiquette')],
  [
    'tags',
    just('label|group|group membership|category|categorie|categoria|list|segment|grupo|groupe'),
  ],
  ['notes', anyOf('note|memo|comment|remark|nota|comentario|observacion|commentaire|remarque')],
  ['notes', just('description|detail|info')],
  ['detail', anyOf('gate|lockbox|(?:door|access|entry) code|instruction')],
];

const LONGEST_HEADER = 120;

/** Undefined for a header that no rule knows. */
export function headerMeaning(header: string): ColumnMeaning | undefined {
  if (header.length > LONGEST_HEADER) return undefined;
  const words = wordsOf(header);
  return RULES.find(([, ...patterns]) => patterns.every((pattern) => pattern.test(words)))?.[0];
}
