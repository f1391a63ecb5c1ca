export { IndicationsScreen as default } from '@/ui/search/indications-screen';
