import type { Locator, Page } from '@playwright/test';

/** Shares of the court view's height, down its centre line. */
const COURT_DEPTHS = { 2: 0.2, 3: 0.96 };

export type ConsolePlayer = { jersey: string; teamName: string };

/** Drives the capture console's tablet layout. A player is named by jersey and team. */
export class ConsolePage {
  constructor(readonly page: Page) {}

  get court(): Locator {
    return this.getButton(/^Court/);
  }

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  getPlayerButton({ jersey, teamName }: ConsolePlayer, prefix = ''): Locator {
    return this.getButton(new RegExp(`^${prefix}#${jersey}\\b.*, ${teamName}($|, \\d+ point)`));
  }

  async tap(...names: (string | RegExp)[]): Promise<void> {
    for (const name of names) await this.getButton(name).last().tap();
  }

  async tapPlayer(player: ConsolePlayer): Promise<void> {
    await this.getPlayerButton(player).tap();
  }

  async tapResult(player: ConsolePlayer, isMade: boolean): Promise<void> {
    await this.getPlayerButton(player, isMade ? 'Made: ' : 'Miss: ').tap();
  }

  async getCourtPoint(value: 2 | 3) {
    const box = await this.court.boundingBox();
    if (!box) throw new Error('The court is not visible.');
    return { x: box.x + box.width / 2, y: box.y + box.height * COURT_DEPTHS[value] };
  }

  async tapCourt(value: 2 | 3): Promise<void> {
    await this.court.tap({ trial: true });
    const { x, y } = await this.getCourtPoint(value);
    await this.page.touchscreen.tap(x, y);
  }

  async recordShot(shooter: ConsolePlayer, shot: { value: 2 | 3; isMade: boolean }): Promise<void> {
    await this.tapCourt(shot.value);
    await this.tapResult(shooter, shot.isMade);
  }

  async recordStat(buttonName: string, player: ConsolePlayer): Promise<void> {
    await this.tap(buttonName);
    await this.tapPlayer(player);
  }

  async togglePlayers(players: ConsolePlayer[]): Promise<void> {
    for (const { jersey, teamName } of players) {
      const name = new RegExp(`^#${jersey}\\b.*, ${teamName}`);
      await this.page.getByRole('checkbox', { name }).tap();
    }
  }
}
