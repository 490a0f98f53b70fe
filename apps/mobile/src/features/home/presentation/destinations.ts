import type { Href } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Clock from 'lucide-react-native/icons/clock';
import ExternalLink from 'lucide-react-native/icons/external-link';
import House from 'lucide-react-native/icons/house';
import IndianRupee from 'lucide-react-native/icons/indian-rupee';
import Info from 'lucide-react-native/icons/info';
import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import Route from 'lucide-react-native/icons/route';
import Settings from 'lucide-react-native/icons/settings';
import Signpost from 'lucide-react-native/icons/signpost';
import Ticket from 'lucide-react-native/icons/ticket';
import TrainFront from 'lucide-react-native/icons/train-front';
import type { strings } from '@/core/i18n/strings';
import type { ColorName } from '@/core/theme/tokens';

/** Somewhere that a tile on Home or a line in the drawer leads. */
export interface Destination {
  name: keyof typeof strings.screens;
  icon: LucideIcon;
  color: ColorName;
  /** Absent for the Express Timetable, which asks before it leaves the app. */
  href?: Href;
}

export const HOME: Destination = {
  name: 'home',
  icon: House,
  color: 'accent',
  href: '/',
};

export const RIGHT_NOW: Destination[] = [
  { name: 'live', icon: TrainFront, color: 'accent', href: '/live' },
  { name: 'terminal', icon: Signpost, color: 'blue', href: '/terminal' },
];

export const PLAN_AND_LEARN: Destination[] = [
  { name: 'timetable', icon: Clock, color: 'purple', href: '/timetable' },
  { name: 'map', icon: MapIcon, color: 'cyan', href: '/map' },
  { name: 'routes', icon: Route, color: 'indigo', href: '/routes' },
  { name: 'fares', icon: IndianRupee, color: 'accent', href: '/fares' },
  { name: 'nearest', icon: MapPin, color: 'magenta', href: '/nearest' },
  {
    name: 'ticketMachines',
    icon: Ticket,
    color: 'late',
    href: '/ticket-machines',
  },
  { name: 'express', icon: ExternalLink, color: 'slate' },
  { name: 'info', icon: BookOpen, color: 'blue', href: '/info' },
];

export const THE_APP: Destination[] = [
  { name: 'settings', icon: Settings, color: 'slate', href: '/settings' },
  { name: 'about', icon: Info, color: 'slate', href: '/about' },
];
