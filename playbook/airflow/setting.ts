import type {DamperSetting, Phase, VentSetting} from '../../models/enums';

export interface Setting {
  damper: DamperSetting;
  airVents: VentSetting;
  note: string;
  /** The sign that this phase is over. */
  moveOn: string | null;
}

/** What the symptoms ask of the air. `mixed` is when they pull both ways. */
export type AirNeed = 'more' | 'less' | 'mixed';

export type PhaseTable = Record<
  Phase,
  Setting & Partial<Record<AirNeed, Pick<Setting, 'airVents' | 'note'>>>
>;
