import Constants from 'expo-constants';
import { router } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useCatalog } from '../../hooks/useContent';
import { LinkRow } from '../ui/LinkRow';
import { Row } from '../ui/Row';
import { RowGroup } from '../ui/RowGroup';

const DISCLAIMER =
    'Saltdeck is an independent study aid. It is not affiliated with or endorsed by CompTIA. CompTIA and Security+ are trademarks of their owner.';

export function AboutSection(): ReactElement {
    const { exam, contentVersion } = useCatalog();
    return (
        <RowGroup heading="About" footnote={DISCLAIMER}>
            <LinkRow
                icon={ShieldCheck}
                title="Privacy"
                detail="No analytics and no tracking"
                onPress={() => router.navigate('/privacy')}
            />
            <Row
                icon={Info}
                title={`Saltdeck ${Constants.expoConfig?.version ?? ''}`}
                detail={`${exam.name} ${exam.code}, content version ${contentVersion}`}
            />
        </RowGroup>
    );
}
