/** Stops the reading of a chart. `parseChart` gives its `problem`. */
export class ChartError extends Error {
  constructor(reason, text = '', cause) {
    super(reason);
    this.problem = { reason, text, ...(cause && { cause }) };
  }
}
