import BatteryCharging from 'lucide-react-native/icons/battery-charging';
import Bike from 'lucide-react-native/icons/bike';
import BrickWall from 'lucide-react-native/icons/brick-wall';
import Brush from 'lucide-react-native/icons/brush';
import Bug from 'lucide-react-native/icons/bug';
import Cake from 'lucide-react-native/icons/cake';
import Camera from 'lucide-react-native/icons/camera';
import Car from 'lucide-react-native/icons/car';
import CookingPot from 'lucide-react-native/icons/cooking-pot';
import Cylinder from 'lucide-react-native/icons/cylinder';
import Droplets from 'lucide-react-native/icons/droplets';
import Fan from 'lucide-react-native/icons/fan';
import Flame from 'lucide-react-native/icons/flame';
import Footprints from 'lucide-react-native/icons/footprints';
import Fuel from 'lucide-react-native/icons/fuel';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Grid2x2 from 'lucide-react-native/icons/grid-2x2';
import Hammer from 'lucide-react-native/icons/hammer';
import Hand from 'lucide-react-native/icons/hand';
import House from 'lucide-react-native/icons/house';
import LampCeiling from 'lucide-react-native/icons/lamp-ceiling';
import Laptop from 'lucide-react-native/icons/laptop';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import MicVocal from 'lucide-react-native/icons/mic-vocal';
import PaintRoller from 'lucide-react-native/icons/paint-roller';
import Palette from 'lucide-react-native/icons/palette';
import PanelsTopLeft from 'lucide-react-native/icons/panels-top-left';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import Printer from 'lucide-react-native/icons/printer';
import SatelliteDish from 'lucide-react-native/icons/satellite-dish';
import Scissors from 'lucide-react-native/icons/scissors';
import Shirt from 'lucide-react-native/icons/shirt';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sparkles from 'lucide-react-native/icons/sparkles';
import SprayCan from 'lucide-react-native/icons/spray-can';
import Store from 'lucide-react-native/icons/store';
import Sun from 'lucide-react-native/icons/sun';
import Truck from 'lucide-react-native/icons/truck';
import Tv from 'lucide-react-native/icons/tv';
import WashingMachine from 'lucide-react-native/icons/washing-machine';
import WavesArrowUp from 'lucide-react-native/icons/waves-arrow-up';
import Wrench from 'lucide-react-native/icons/wrench';
import Zap from 'lucide-react-native/icons/zap';

import type { IconComponent } from '@components/ui/Icon';

const CATEGORY_ICONS: Record<string, IconComponent> = {
  plumbing: Droplets,
  electrical: Zap,
  carpentry_and_furniture: Hammer,
  bricklaying: BrickWall,
  painting: PaintRoller,
  tiling: Grid2x2,
  pop_ceilings: LampCeiling,
  welding: Flame,
  aluminium_and_glass: PanelsTopLeft,
  roofing: House,
  generator_repair: Fuel,
  solar_and_inverters: Sun,
  boreholes_and_pumps: WavesArrowUp,
  ac_and_fridge_repair: Fan,
  phone_repair: Smartphone,
  computer_repair: Laptop,
  tv_and_appliance_repair: Tv,
  satellite_and_cctv: SatelliteDish,
  auto_repair: Wrench,
  auto_electrics: BatteryCharging,
  panel_beating: SprayCan,
  vulcanising: LifeBuoy,
  okada_and_keke_repair: Bike,
  car_wash: Car,
  cleaning: Sparkles,
  laundry: WashingMachine,
  fumigation: Bug,
  cooking_gas: Cylinder,
  barbing: Scissors,
  hair_styling: Brush,
  make_up_and_gele: Palette,
  nails_and_henna: Hand,
  tailoring: Shirt,
  shoemaking: Footprints,
  catering: CookingPot,
  cakes_and_small_chops: Cake,
  event_decoration: PartyPopper,
  photography: Camera,
  dj_and_mc: MicVocal,
  dispatch_and_moving: Truck,
  printing: Printer,
  home_lessons: GraduationCap,
};

/** A category that the operator added has the generic icon. */
export function getCategoryIcon(categoryId: string | null | undefined): IconComponent {
  return CATEGORY_ICONS[categoryId ?? ''] ?? Store;
}
