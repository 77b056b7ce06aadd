// The driver sends, describes and answers each query by itself, which costs both sides more than
// most of our queries do. This is its hook for other ways of asking, as its own cursor uses it.
import type pg from 'pg';

export interface Statement {
  text: string;
  /** Only `keptStatement` gives one. */
  name?: string;
}

let keptCount = 0;

/** One that each connection parses and plans once. */
export function keptStatement(text: string): Statement {
  return { text, name: `kept ${++keptCount}` };
}

export interface Answer {
  command: string;
  rowCount: number;
  rows: object[];
}

export interface Question {
  statement: Statement;
  values: (string | Buffer | null)[];
  resolve(answer: Answer): void;
  reject(error: Error): void;
}

interface Column {
  name: string;
  parse: (text: string) => unknown;
}

/** The columns of each statement that a connection has prepared. */
const preparedOn = new WeakMap<pg.ClientBase, Map<Statement, Column[]>>();

function toCamelCase(name: string): string {
  return name.replace(/_(.)/g, (_, letter: string) => letter.toUpperCase());
}

/** Statements that travel together and run in order. If one fails, all get its error. */
export class Packet implements pg.Submittable {
  private readonly prepared: Map<Statement, Column[]>;
  private readonly answers: Answer[] = [];
  private columns: Column[] | undefined;
  private rows: object[] = [];

  constructor(
    private readonly client: pg.ClientBase,
    private readonly questions: Question[],
    private readonly done: () => void,
  ) {
    this.prepared = preparedOn.get(client) ?? new Map<Statement, Column[]>();
    preparedOn.set(client, this.prepared);
  }

  submit(connection: pg.Connection): void {
    connection.stream.cork();
    const parsed = new Set<Statement>();
    for (const { statement, values } of this.questions) {
      const { name = '', text } = statement;
      const isNew = !this.prepared.has(statement) && !parsed.has(statement);
      if (isNew && name) {
        parsed.add(statement);
        // One that failed at its first run may have been parsed all the same.
        connection.close({ type: 'S', name }, true);
      }
      if (isNew) connection.parse({ name, text, types: [] }, true);
      connection.bind({ statement: name, values }, true);
      if (isNew) connection.describe({ type: 'P' }, true);
      connection.execute(null, true);
    }
    connection.sync();
    connection.stream.uncork();
  }

  private get running(): Question {
    return this.questions[this.answers.length] as Question;
  }

  handleRowDescription({ fields }: { fields: pg.FieldDef[] }): void {
    this.columns = fields.map(({ name, dataTypeID }) => ({
      name: toCamelCase(name),
      parse: this.client.getTypeParser(dataTypeID) as Column['parse'],
    }));
  }

  handleDataRow({ fields }: { fields: (string | null)[] }): void {
    const row: Record<string, unknown> = {};
    try {
      (this.columns ??= this.prepared.get(this.running.statement))?.forEach(
        ({ name, parse }, index) => {
          const text = fields[index] ?? null;
          row[name] = text === null ? null : parse(text);
        },
      );
      this.rows.push(row);
    } catch (error) {
      // Thrown here, in the socket's listener, it would end the process.
      this.running.reject(error as Error);
    }
  }

  /** `text` is the command and, where it counts rows, their number: "UPDATE 3", "INSERT 0 1". */
  handleCommandComplete({ text }: { text: string }): void {
    const { columns = [], rows } = this;
    const { statement } = this.running;
    if (statement.name && !this.prepared.has(statement)) this.prepared.set(statement, columns);
    const [command = '', ...counts] = text.split(' ');
    this.answers.push({ command, rowCount: Number(counts.at(-1)), rows });
    this.columns = undefined;
    this.rows = [];
  }

  handleEmptyQuery(): void {
    this.handleCommandComplete({ text: '' });
  }

  handleReadyForQuery(): void {
    this.questions.forEach((question, index) => question.resolve(this.answers[index] as Answer));
    this.done();
  }

  handleError(error: Error): void {
    for (const question of this.questions) question.reject(error);
    this.done();
  }
}
