export { AtcvetScreen as default } from '@/ui/atcvet/atcvet-screen';
