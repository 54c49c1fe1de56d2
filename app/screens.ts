import type { ComponentType } from 'react';

import type { Routes, ScreenProps } from '@/hooks/use-go';

import { BirdScreen } from './birds/bird';
import { BirdsScreen } from './birds/birds';
import { BroodScreen } from './broods/brood';
import { BroodsScreen } from './broods/broods';
import { RingStockScreen } from './broods/ring-stock';
import { GeneticsScreen } from './more/genetics';
import { ImportSheetScreen } from './more/import-sheet';
import { ExtraScreen, MoreScreen } from './more/more';
import { SettingsScreen } from './more/settings';
import { SettleScreen } from './more/settle';
import { TopBirdsScreen } from './more/top-birds';
import { FindMateScreen } from './pairs/find-mate';
import { NestBoxesScreen } from './pairs/nest-boxes';
import { PairScreen } from './pairs/pair';
import { PairsScreen } from './pairs/pairs';
import { PlanSeasonScreen } from './pairs/plan-season';

export const SCREENS: { [Name in keyof Routes]?: ComponentType<ScreenProps<Name>> } = {
  Bird: BirdScreen,
  Birds: BirdsScreen,
  Brood: BroodScreen,
  Broods: BroodsScreen,
  RingStock: RingStockScreen,
  Genetics: GeneticsScreen,
  ImportSheet: ImportSheetScreen,
  More: MoreScreen,
  Extra: ExtraScreen,
  Settings: SettingsScreen,
  Settle: SettleScreen,
  TopBirds: TopBirdsScreen,
  FindMate: FindMateScreen,
  NestBoxes: NestBoxesScreen,
  Pair: PairScreen,
  Pairs: PairsScreen,
  PlanSeason: PlanSeasonScreen,
};
