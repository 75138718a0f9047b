/** Keeps the `maxCount` tokens of lowest stored cost, lowest first. */
export class BestTokens {
  readonly tokens: number[] = [];
  /** Only a token below this cost may be added. It starts at the highest one-byte cost. */
  costLimit = 255;
  private readonly costs: number[] = [];

  constructor(private readonly maxCount: number) {}

  add(token: number, cost: number): void {
    const { tokens, costs, maxCount } = this;
    let index = Math.min(tokens.length, maxCount - 1);
    for (; index > 0 && costs[index - 1] > cost; index--) {
      tokens[index] = tokens[index - 1];
      costs[index] = costs[index - 1];
    }
    tokens[index] = token;
    costs[index] = cost;
    if (tokens.length === maxCount) {
      this.costLimit = costs[maxCount - 1];
    }
  }
}
