/** The product's time. An entry point hands it in, and nothing else reads the system's. */
export interface Clock {
  now(): Date;
}
