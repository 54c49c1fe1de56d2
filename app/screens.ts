import type { ComponentType } from 'react';

import type { Routes, ScreenProps } from '@/hooks/use-go';

import { BirdScreen } from './birds/bird';
import { BirdsScreen } from './birds/birds';
import { BroodScreen } from './broods/brood';
import { BroodsScreen } from './broods/broods';
import { RingStockScreen } from './broods/ring-stock';
import { CalendarScreen } from './calendar/calendar';
import { AncestorsScreen } from './more/ancestors';
import { ContactsScreen } from './more/contacts';
import { FiguresScreen } from './more/figures';
import { FinancesScreen } from './more/finances';
import { GeneticsScreen } from './more/genetics';
import { GuideScreen } from './more/guide';
import { GuidePageScreen } from './more/guide-page';
import { HealthScreen } from './more/health';
import { ImportSheetScreen } from './more/import-sheet';
import { ExtraScreen, MoreScreen } from './more/more';
import { PrintScreen } from './more/print';
import { SettingsScreen } from './more/settings';
import { SettleScreen } from './more/settle';
import { ShowScreen } from './more/show';
import { ShowsScreen } from './more/shows';
import { TopBirdsScreen } from './more/top-birds';
import { VarietiesScreen } from './more/varieties';
import { FindMateScreen } from './pairs/find-mate';
import { NestBoxesScreen } from './pairs/nest-boxes';
import { PairScreen } from './pairs/pair';
import { PairsScreen } from './pairs/pairs';
import { PlanSeasonScreen } from './pairs/plan-season';

export const SCREENS: { [Name in keyof Routes]: ComponentType<ScreenProps<Name>> } = {
  Bird: BirdScreen,
  Birds: BirdsScreen,
  Brood: BroodScreen,
  Broods: BroodsScreen,
  RingStock: RingStockScreen,
  Calendar: CalendarScreen,
  Ancestors: AncestorsScreen,
  Contacts: ContactsScreen,
  Figures: FiguresScreen,
  Finances: FinancesScreen,
  Genetics: GeneticsScreen,
  Guide: GuideScreen,
  GuidePage: GuidePageScreen,
  Health: HealthScreen,
  ImportSheet: ImportSheetScreen,
  More: MoreScreen,
  Extra: ExtraScreen,
  Print: PrintScreen,
  Settings: SettingsScreen,
  Settle: SettleScreen,
  Show: ShowScreen,
  Shows: ShowsScreen,
  TopBirds: TopBirdsScreen,
  Varieties: VarietiesScreen,
  FindMate: FindMateScreen,
  NestBoxes: NestBoxesScreen,
  Pair: PairScreen,
  Pairs: PairsScreen,
  PlanSeason: PlanSeasonScreen,
};
