import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';
import type { BlankField, FieldGroup } from '../../lib/exam/blanks';
import { Divider } from '../ui/Divider';
import { layout } from '../ui/layout';
import { Panel } from '../ui/Panel';
import { Text } from '../ui/Text';

interface FieldGroupsProps {
    groups: readonly FieldGroup[];
    renderBlank(blank: BlankField, groupTitle: string | undefined): ReactElement;
}

/** The panels of a match or table item, the same before and after it is answered. */
export function FieldGroups({ groups, renderBlank }: FieldGroupsProps): ReactElement {
    return (
        <View style={layout.stack}>
            {groups.map(({ title, fields }, groupIndex) => (
                <Panel key={groupIndex} title={title}>
                    {fields.map((field, fieldIndex) => (
                        <Fragment key={fieldIndex}>
                            {fieldIndex > 0 && <Divider />}
                            {field.kind === 'blank' ? (
                                renderBlank(field, title)
                            ) : (
                                <View accessible style={layout.spreadRow}>
                                    <Text variant="label">{field.label}</Text>
                                    <Text tone="neutral" style={layout.shrink}>
                                        {field.text}
                                    </Text>
                                </View>
                            )}
                        </Fragment>
                    ))}
                </Panel>
            ))}
        </View>
    );
}
