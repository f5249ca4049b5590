/** Seeded choices (the Park–Miller generator), so that a failure can be repeated. */
export class Dice {
  constructor(private state: number) {}

  fraction() {
    this.state = (this.state * 48_271) % 2_147_483_647;
    return this.state / 2_147_483_647;
  }

  chance(probability: number) {
    return this.fraction() < probability;
  }

  pick<T>(options: readonly T[]): T {
    return options[Math.floor(this.fraction() * options.length)]!;
  }
}
