import { useNavigation } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import { useIsPro } from '../../hooks/useRecord';
import { PURCHASES_UNAVAILABLE_MESSAGE } from '../../hooks/useUnlock';
import { navigateBack } from '../shell/navigation';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Screen } from '../ui/Screen';
import { StatusScreen } from '../ui/StatusScreen';
import { TitleBar } from '../ui/TitleBar';
import { PurchaseButtons } from './PurchaseButtons';
import { UnlockOffer } from './UnlockOffer';

export function PaywallScreen(): ReactElement {
    const { purchases } = useServices();
    const navigation = useNavigation();
    const isPro = useIsPro();

    function returnToOpener(): void {
        // The user may have closed this screen while the store was working.
        if (navigation.isFocused()) {
            navigateBack();
        }
    }

    if (isPro) {
        return (
            <StatusScreen icon={CircleCheck} title="You have the unlock" message="There is nothing more to buy.">
                <Button label="Continue" onPress={navigateBack} />
            </StatusScreen>
        );
    }
    const footer = purchases ? (
        <PurchaseButtons purchases={purchases} onUnlocked={returnToOpener} />
    ) : (
        <Banner tone="info" message={PURCHASES_UNAVAILABLE_MESSAGE} />
    );
    return (
        <Screen header={<TitleBar title="Unlock Saltdeck" dismissIcon="close" />} footer={footer}>
            <UnlockOffer />
        </Screen>
    );
}
