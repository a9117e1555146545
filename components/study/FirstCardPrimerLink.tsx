import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/theme';
import { PrimerButton } from '../guides/PrimerButton';
import { Divider } from '../ui/Divider';

interface FirstCardPrimerLinkProps {
    objectiveId: string;
}

/** Offers the primer on an objective's first card. It leaves out the title, which can give the answer away. */
export function FirstCardPrimerLink({ objectiveId }: FirstCardPrimerLinkProps): ReactElement {
    return (
        <>
            <Divider />
            <View style={styles.link}>
                <PrimerButton objectiveId={objectiveId} variant="text" label="New topic? Read the primer" />
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    link: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.xs },
});
