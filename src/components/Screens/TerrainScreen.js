import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {useSend} from '../../hooks/useSend';
import {usePalette} from '../../hooks/useTheme';
import {formatDistance} from '../../lib/OpticsScales';
import {followTerrain} from '../../reducers/commands';
import {selectIsConnected, selectLimits, selectTerrain} from '../../reducers/selectors';
import {EmptyState} from '../EmptyState/EmptyState';
import {IconButton} from '../IconButton/IconButton';
import {Label} from '../Label/Label';
import {ListPage} from '../ListPage/ListPage';
import {OptionCard} from '../OptionCard/OptionCard';
import {ValueRow} from '../ValueRow/ValueRow';

export const TerrainScreen = () => {
    const {t} = useTranslation();
    const dispatch = useDispatch();
    const send = useSend();
    const {meshName, heightAboveM} = useSelector(selectTerrain);
    const limits = useSelector(selectLimits);
    const isConnected = useSelector(selectIsConnected);
    const {accent} = usePalette();
    const [meshes, setMeshes] = useState(null);

    useEffect(() => {
        if (isConnected && !meshes) {
            send('terrain.meshes').then((result) => setMeshes(result?.meshes ?? []));
        }
    }, [isConnected, meshes, send]);

    const intro = (
        <>
            <ValueRow
                label={t('terrain.height')}
                kind="distanceM"
                range={limits.heightAboveM}
                value={heightAboveM}
                format={formatDistance}
                disabled={!isConnected}
                onChange={(height) => send('terrain.select', {meshName, heightAboveM: height})}
            />
            <Label type="note" tone="muted">
                {t('terrain.note')}
            </Label>
        </>
    );

    return (
        <ListPage
            title={t('terrain.title')}
            action={<IconButton icon="refresh" label={t('terrain.refresh')} disabled={!isConnected} onPress={() => setMeshes(null)} />}
            items={meshes ?? []}
            keyOf={(name) => name}
            renderItem={(name) => (
                <OptionCard
                    title={name}
                    checked={name === meshName}
                    disabled={!isConnected}
                    onPress={() => dispatch(followTerrain({meshName: name, heightAboveM}))}
                />
            )}
            intro={intro}
            empty={meshes ? <EmptyState icon="terrain" title={t('terrain.empty')} note={t('terrain.emptyNote')} /> : <ActivityIndicator color={accent} />}
        />
    );
};
