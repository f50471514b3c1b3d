import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Ban from 'lucide-react-native/icons/ban';
import Bell from 'lucide-react-native/icons/bell';
import BellPlus from 'lucide-react-native/icons/bell-plus';
import Camera from 'lucide-react-native/icons/camera';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Circle from 'lucide-react-native/icons/circle';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import Clock from 'lucide-react-native/icons/clock';
import Copy from 'lucide-react-native/icons/copy';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Download from 'lucide-react-native/icons/download';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Flag from 'lucide-react-native/icons/flag';
import Gavel from 'lucide-react-native/icons/gavel';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Heart from 'lucide-react-native/icons/heart';
import House from 'lucide-react-native/icons/house';
import Landmark from 'lucide-react-native/icons/landmark';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Search from 'lucide-react-native/icons/search';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import Settings from 'lucide-react-native/icons/settings';
import Share2 from 'lucide-react-native/icons/share-2';
import Shield from 'lucide-react-native/icons/shield';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Star from 'lucide-react-native/icons/star';
import Tag from 'lucide-react-native/icons/tag';
import UserRound from 'lucide-react-native/icons/user-round';
import Wallet from 'lucide-react-native/icons/wallet';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { useTranslator } from '../state/preferences.ts';
import { usePalette, type ColorName } from './theme.ts';

// Each icon is imported by path, so the bundle holds only these.
const ICONS = {
  account: UserRound,
  alert: CircleAlert,
  back: ArrowLeft,
  bank: Landmark,
  bid: Gavel,
  block: Ban,
  camera: Camera,
  card: CreditCard,
  chart: ChartLine,
  chat: MessageCircle,
  check: Check,
  clock: Clock,
  close: X,
  copy: Copy,
  download: Download,
  expand: ChevronDown,
  filter: SlidersHorizontal,
  forward: ChevronRight,
  heart: Heart,
  hide: EyeOff,
  home: House,
  listing: Tag,
  moderation: Shield,
  notification: Bell,
  offer: HandCoins,
  offline: WifiOff,
  order: ReceiptText,
  phone: Phone,
  protection: ShieldCheck,
  report: Flag,
  saveSearch: BellPlus,
  search: Search,
  selected: CircleCheck,
  sell: CirclePlus,
  send: SendHorizontal,
  settings: Settings,
  share: Share2,
  show: Eye,
  sort: ArrowUpDown,
  spreadsheet: FileSpreadsheet,
  star: Star,
  unselected: Circle,
  verified: BadgeCheck,
  wallet: Wallet,
};

export type IconName = keyof typeof ICONS;

const DIRECTIONAL_ICONS: IconName[] = ['back', 'forward', 'send'];

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
  isFilled?: boolean;
}

export function Icon({ name, size = 22, color = 'text', isFilled }: Props) {
  const palette = usePalette();
  const isMirrored = useTranslator().isRightToLeft && DIRECTIONAL_ICONS.includes(name);
  const Glyph = ICONS[name];
  return (
    <View aria-hidden style={isMirrored && { transform: [{ scaleX: -1 }] }}>
      <Glyph
        size={size}
        color={palette[color]}
        fill={isFilled ? palette[color] : 'none'}
        strokeWidth={1.8}
      />
    </View>
  );
}
