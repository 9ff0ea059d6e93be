import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {useSend} from '../../hooks/useSend';
import {selectFolderPath, selectIsConnected, selectIsRecording} from '../../reducers/selectors';
import {Button} from '../Button/Button';
import {Callout} from '../Callout/Callout';
import {Card} from '../Card/Card';
import {Label} from '../Label/Label';
import {Page} from '../Page/Page';
import {Section} from '../Section/Section';

export const FolderScreen = () => {
    const {t} = useTranslation();
    const send = useSend();
    const path = useSelector(selectFolderPath);
    const canChange = useSelector((state) => selectIsConnected(state) && !selectIsRecording(state));
    const [pathWhenAsked, setPathWhenAsked] = useState(null);

    const pick = async () => (await send('folder.pick')) && setPathWhenAsked(path);

    return (
        <Page title={t('folder.title')}>
            <Section>
                <Card>
                    <Label type="note" tone="muted">
                        {t('folder.note')}
                    </Label>
                    <Label type="strong" selectable>
                        {path}
                    </Label>
                </Card>
                <Button kind="primary" icon="folder-open-outline" label={t('folder.pick')} disabled={!canChange} onPress={pick} />
                {pathWhenAsked === path && <Callout text={t('folder.picking')} />}
            </Section>
        </Page>
    );
};
