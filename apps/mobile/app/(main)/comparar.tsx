export { CompareScreen as default } from '@/ui/compare/compare-screen';
