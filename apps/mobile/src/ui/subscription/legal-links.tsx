import { openURL } from 'expo-linking';

import { CATALOGUE_URL } from '@/data/build-settings';
import { paywallMessages as messages } from '@/messages/subscription';

import { Button } from '../kit/button';
import { Wrap } from '../kit/chip';
import { opening } from '../kit/open-link';

export function LegalLinks() {
  return (
    <Wrap className="justify-center gap-x-2">
      <Button kind="link" label={messages.terms} onPress={() => opening(openURL(`${CATALOGUE_URL}/terminos.html`))} />
      <Button
        kind="link"
        label={messages.privacy}
        onPress={() => opening(openURL(`${CATALOGUE_URL}/privacidad.html`))}
      />
    </Wrap>
  );
}
