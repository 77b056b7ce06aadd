import { readFileSync } from 'node:fs';
import { importLimits, parseColumnChoices } from '@sbm/contract';
import { workbook } from '@sbm/test/anywhere';
import { strToU8, zipSync } from 'fflate';
import { describe, expect, test } from 'vitest';
import { blankContact } from '../table.ts';
import { mergePerson } from './merge.ts';
import { readContactFile } from './read-file.ts';

const fixture = (name) => readFileSync(new URL(`fixtures/${name}`, import.meta.url));

function read(file, { encoding = 'utf-8', columns, sheet } = {}) {
  const options = { encoding, columns: parseColumnChoices(columns), sheet };
  return readContactFile(Buffer.from(file), options);
}

async function contactsIn(file, options) {
  const { roster } = await read(file, options);
  return [...roster.people.values()].map(({ person }) => ({
    ...mergePerson({ ...blankContact, phone: person.phone }, person, {}).fields,
    optsOut: person.marks.some((mark) => mark.optOut),
  }));
}

const ANA = { name: 'Ana Ruiz', phone: '+15125550100' };
const ELM = '12 Elm St, Austin, TX 78701';

describe('layouts', () => {
  test.each([
    [
      'First Name,Last Name,Email 1,Phone 1,Phone 2,Address 1 - Type,Address 1 - Street,Address 1 - City,Address 1 - State/Region,Address 1 - Zip,Labels,Created At (UTC+0),Email subscriber status,SMS subscriber status,Last Activity',
      "Ana,Ruiz,ana@example.com,'+1 512-555-0100,,billing,12 Elm St,Austin,TX,78701,VIP;Pool,2026-01-02 10:00,Subscribed,Unsubscribed,Booked",
      {
        email: 'ana@example.com',
        address: ELM,
        tags: ['Notifications off', 'VIP', 'Pool'],
        optsOut: true,
      },
    ],
    [
      'Email Address,First Name,Last Name,Address,Phone Number,MEMBER_RATING,OPTIN_TIME,OPTIN_IP,TIMEZONE,CC,REGION,LAST_CHANGED,LEID,EUID,NOTES,TAGS',
      'ana@example.com,Ana,Ruiz,12 Elm St  Austin  TX,5125550100,2,2026-01-02,,america/chicago,us,tx,2026-01-02,2145550199,ab12,,"""VIP"",""Pool"""',
      { address: '12 Elm St Austin TX', tags: ['VIP', 'Pool'], notes: '' },
    ],
    [
      'Record ID,First Name,Last Name,Phone Number,Mobile Phone Number,Contact owner,Associated Company,Lifecycle Stage,Unsubscribed from all email,Marketing contact status',
      '2145550199,Ana,Ruiz,512-555-0101,512-555-0100,Sam Seller,Ruiz Law,Customer,true,Non-marketing contact',
      { isCustomer: true, notes: 'Company: Ruiz Law\nOther number: (512) 555-0101' },
    ],
    [
      'Customer ID,Customer Name,Type,Phone Number,Full Address,Do Not Mail,Do Not Service,Customer Tags',
      `7,Ana Ruiz,Residential,"(512) 555-0100, (512) 555-0101","${ELM}",TRUE,FALSE,Member`,
      { address: ELM, tags: ['Member'], notes: 'Other number: (512) 555-0101' },
    ],
    [
      'Organization,FirstName,LastName,BusPhone,MobPhone,Street,Street2,City,Province/State,PostalCode',
      ',Ana,Ruiz,5125550101,5125550100,1 Bay Rd,Unit 2,Salem,MA,1970',
      { address: '1 Bay Rd, Unit 2, Salem, MA 01970' },
    ],
    [
      'First Name,Last Name,Phone,Notes,Days Since Last Appointment,Banned',
      'Ana,Ruiz,+15125550100,Late twice,30,Y',
      { tags: ['Do not service'], notes: 'Late twice', optsOut: true },
    ],
    [
      'Nombre;Apellidos;Teléfono;Celular;Correo electrónico;Dirección;Ciudad;Estado;Código postal;Notas',
      'Ana;Ruiz;512 555 0101;512 555 0100;ana@example.com;12 Elm St;Austin;TX;78701;',
      { email: 'ana@example.com', address: ELM },
    ],
    [
      'Nom\tPrénom\tTél. fixe\tPortable\tAdresse courriel\tÉtiquettes',
      'Ruiz\tAna\t512 555 0101\t512 555 0100\tana@example.com\tPiscine',
      { email: 'ana@example.com', tags: ['Piscine'] },
    ],
    [
      'Patient,Emergency Contact,Emergency Contact Phone,Home,Work,Ext,OK to text?',
      'Ana Ruiz,Luis Ruiz,512-555-0109,512-555-0100,512-555-0101,4,no',
      { notes: 'Other number: (512) 555-0101 ext. 4', optsOut: true },
    ],
    [
      'Who,Number,Billing address,Service Address,City,St,Zip,Customer?,Gate code',
      'Ana Ruiz,512.555.0100,PO Box 4,12 Elm St,Austin,TX,78701,yes,0417',
      { address: ELM, isCustomer: true, notes: 'Gate code: 0417\nOther address: PO Box 4' },
    ],
    ['Name,Area code,Phone,Status', 'Ana Ruiz,512,555-0100,Inactive', { tags: ['Inactive'] }],
    ['Name,Country code,Phone', 'Ana Ruiz,+52,55 1234 5678', { phone: '+525512345678' }],
    ['Name,Last name,Contact', 'Ana Ruiz,Ruiz,512-555-0100', {}],
    ['Name,Phone,Tags', 'Ana Ruiz,512-555-0100,Do not text', { optsOut: true }],
    ['Name,Phone,Tags', 'Ana Ruiz,512-555-0100,No contact', { optsOut: true }],
    ['sep=|\nName|Phone', 'Ana Ruiz|5125550100', {}],
    ['Ace Pools,(214) 555-0199\n\nName,Cell', 'Ana Ruiz,5125550100\nName,Cell\nTotal,1', {}],
    ['Name , Phone', ' "Ana Ruiz" , "512-555-0100" ', {}],
    ['Name,Phone', '"Ana" Ruiz,5125550100', { name: '"Ana" Ruiz' }],
    [
      'Name,Cell,Address 2 Street,Address 1 Street',
      'Ana Ruiz,5125550100,9 Oak,12 Elm',
      { address: '12 Elm' },
    ],
    ['Phone', '5125550100', { name: '' }],
    ['', 'Ana Ruiz - (512) 555-0100', { notes: '' }],
    ['Name (First),Name (Last),Cell Phone (Text OK)', 'Ana,Ruiz,5125550100', {}],
    ['Pet Name,Owner Name,Owner Phone', 'Rex,Ana Ruiz,5125550100', {}],
    ['Service,What is your name?,Best number to reach you', 'Mowing,Ana Ruiz,5125550100', {}],
    [
      'Name,Contact info',
      'Ana Ruiz,5125550100 a@example.com',
      { email: 'a@example.com', notes: '' },
    ],
    [
      'Name,Cell,Other email,Email',
      'Ana Ruiz,5125550100,b@example.com,a@example.com',
      { email: 'a@example.com' },
    ],
    ['Name,Phone', 'Ana Ruiz,5125550100\nTotal,2145550121', {}],
    ['Name,Phone,Notes', 'Ana Ruiz,5125550100,Calls only. DO NOT TEXT!', { optsOut: true }],
    ['Name,Phone,Notes', 'Ana Ruiz,5125550100,Do not text before 9', {}],
    ['', 'Ana,Ruiz,5125550100,ana@example.com', { email: 'ana@example.com' }],
    ['', `5125550100;Ana Ruiz;${ELM};Has 2 dogs`, { address: ELM, notes: 'Has 2 dogs' }],
  ])('%s: %s', async (header, row, expected) => {
    const file = `${header}\n${row}\n`;
    expect(await contactsIn(file)).toMatchObject([{ ...ANA, optsOut: false, ...expected }]);
    expect((await read(file)).roster.skipped).toEqual([]);
  });

  test('addresses are put together, and further ones are kept in the notes', async () => {
    const [[marisol], [raul, connie], [, russ], [maria], byHand] = await Promise.all(
      ['google-old.csv', 'housecall-pro.csv', 'jobber.csv', 'android.vcf', 'typed-by-hand.csv'].map(
        (name) => contactsIn(fixture(name)),
      ),
    );
    expect(marisol.address).toBe('418 Tallow Bend, Apt 12, Austin, TX 78704');
    expect(raul.address).toBe('31 Pecan Spur, Rear unit, Up the outside stairs, Dallas, TX 75218');
    expect(connie.notes).toContain('Other address: 14 Minnow Cove, Rowlett, TX 75088');
    expect(russ.address).toBe('340 Talus St, Denver, Colorado 80211');
    expect(russ.notes).toContain('Other address: 8 Marmot Ct, Denver, Colorado 80211');
    expect(maria.address).toBe('260 Peñasco Trail, Lot 9, Austin, TX 78744');
    expect(byHand.at(-1).notes).toBe('Phone: after 5pm');
  });

  test("a workbook's longest sheet with numbers is read, unless another is chosen", async () => {
    const file = workbook({
      About: [['Read me'], ['one'], ['two'], ['three']],
      Suppliers: [['Pipe Depot', 2145550199]],
      Customers: [
        ['Name', 'Phone'],
        ['Ana Ruiz', 5125550100],
      ],
    });
    expect(await read(file)).toMatchObject({
      sheet: 'Customers',
      sheets: ['Suppliers', 'Customers'],
    });
    expect(await contactsIn(file)).toMatchObject([ANA]);
    expect(await contactsIn(file, { sheet: 'Suppliers' })).toMatchObject([{ name: 'Pipe Depot' }]);
  });
});

describe('a phone cell', () => {
  const withCell = (cell) => `Name,Phone\nAna Ruiz,"${cell}"`;

  test.each([
    ['5125550100.0', ''],
    ['5,125,550,100', ''],
    ['5 125 550 100', ''],
    ['5.125550100E+09', ''],
    ['５１２‑５５５‑０１００', ''],
    ['tel:+1-512-555-0100;ext=7', 'Phone ext. 7'],
    ['5125550100,512-555-0101', 'Other number: (512) 555-0101'],
    ['5125550100 5125550101', 'Other number: (512) 555-0101'],
    ['512-555-0101 (h) 512-555-0100 (c)', 'Other number: (512) 555-0101 (h)'],
    ['512-555-0101 fax 512-555-0100 office', ''],
    ['512-555-0101, cell 512-555-0100', 'Other number: (512) 555-0101'],
    ['wife’s cell 512-555-0101 / 512-555-0100', 'Other number: (512) 555-0101 (wife’s cell)'],
    ['512-555-0100 or 0044 20 7946 0958', 'Other number: +44 20 7946 0958'],
  ])('%s', async (cell, notes) => {
    expect(await contactsIn(withCell(cell))).toMatchObject([{ ...ANA, notes }]);
  });

  test.each([
    ['555-0100', 'area code'],
    ['310-1234', 'area code'],
    ['44 207 946 0958', 'not a valid'],
    ['51255501000', 'not a valid'],
    ['5.12556E+09', 'lost digits'],
    ['512-555-0100 (daughter)', 'someone else'],
  ])('%s is no number to text', async (cell, reason) => {
    const { roster } = await read(withCell(cell));
    expect(roster.skipped).toMatchObject([{ row: 2, reason: expect.stringContaining(reason) }]);
  });
});

describe('refusals', () => {
  const CSV = 'Name,Phone\nJosé,5125550100\n';
  const rows = (count) => `Name,Phone\n${'Ana,\n'.repeat(count)}`;

  test.each([
    ['is empty', 'file', () => ' \n'],
    ['no contacts below it', 'file', () => rows(0)],
    ['side by side', 'file', () => 'Name,Phone,,Name,Phone\nAna,5125550100,,Bo,5125550101'],
    ['is a PDF', 'file', () => '%PDF-1.7\n5125550100'],
    ['is a picture', 'file', () => Buffer.from('ffd8ffe000104a464946', 'hex')],
    ['older Office file', 'file', () => Buffer.from('d0cf11e0a1b11ae1', 'hex')],
    ['is JSON', 'file', () => '[{"name":"Ana","phone":"5125550100"}]'],
    ['zip archive', 'file', () => zipSync({ 'contacts.csv': strToU8(CSV) })],
    ['is damaged', 'file', () => fixture('quickbooks.xlsx').subarray(0, 3000)],
    ['is damaged', 'file', () => zipSync({ 'xl/workbook.xml': strToU8('<') })],
    ['No phone numbers', 'file', () => 'Dear Ana,\nthe pump is fixed.'],
    ['Row 3 opens a quotation', 'file', () => `${CSV}"Bo,5125550101\nCy,5125550102`],
    ['Row 3 opens a quotation', 'file', () => `${CSV}"Bo,5125550101\n"Cy",5125550102`],
    ['cut off in card 1', 'file', () => fixture('iphone.vcf').subarray(0, 500)],
    ['more than 100,000 rows', 'file', () => rows(importLimits.rows + 1)],
    ['more than 100,000 rows', 'file', () => `Name,Phone,Email\n${',\n'.repeat(500_000)}`],
    ['more than 100,000 cards', 'file', () => 'BEGIN:VCARD\nEND:VCARD\n'.repeat(100_001)],
    ['more than 1,000 columns', 'file', () => `${CSV}${'a,'.repeat(1001)}`],
    [
      '50 MB when unpacked',
      'file',
      () => zipSync({ 'xl/workbook.xml': new Uint8Array(importLimits.bytes + 1) }, { level: 1 }),
    ],
    ['could not be read as UTF-8', 'encoding', () => fixture('outlook.csv')],
    ['could not be read as UTF-8', 'encoding', () => Buffer.from(rows(1), 'utf16le')],
  ])('%s', async (message, field, file) => {
    await expect(read(file())).rejects.toMatchObject({
      body: { field, message: expect.stringContaining(message) },
    });
  });

  test('the last row within the limit is read', async () => {
    expect((await read(rows(importLimits.rows))).roster.skipped).toHaveLength(importLimits.rows);
  });

  test('an encoding is used as named, and one that does not exist is refused', async () => {
    const file = Buffer.from(`\uFEFF${CSV}`, 'utf16le');
    expect(await contactsIn(file, { encoding: 'utf-16le' })).toMatchObject([{ name: 'José' }]);
    for (const encoding of ['klingon', 'windows-1252'])
      await expect(read(file, { encoding })).rejects.toMatchObject({ body: { field: 'encoding' } });
  });
});
