import { Paywall } from '@/ui/subscription/paywall';

export default function PaywallRoute() {
  return <Paywall kind="modal" />;
}
