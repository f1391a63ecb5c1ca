export { CalculatorsScreen as default } from '@/ui/calculators/calculators-screen';
