import type { ReactElement } from 'react';
import { useBackup } from '../../hooks/useBackup';
import { BackupOverview } from './BackupOverview';
import { RestorePreviewScreen } from './RestorePreviewScreen';

export function BackupScreen(): ReactElement {
    const { taskState, preview, exportBackup, chooseFile, confirmRestore, closePreview } = useBackup();
    return preview ? (
        <RestorePreviewScreen
            preview={preview}
            taskState={taskState}
            onConfirm={confirmRestore}
            onClose={closePreview}
        />
    ) : (
        <BackupOverview taskState={taskState} onExport={exportBackup} onChooseFile={chooseFile} />
    );
}
