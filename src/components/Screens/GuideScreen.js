import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import PagerView from 'react-native-pager-view';
import {useSetting} from '../../hooks/useSetting';
import {layout} from '../../Theme';
import {Button} from '../Button/Button';
import {GuidePage} from '../GuidePage/GuidePage';
import {Icon} from '../Icon/Icon';
import {Page} from '../Page/Page';

const PAGES = [
    {name: 'install', icon: 'puzzle-plus-outline'},
    {name: 'wifi', icon: 'wifi'},
    {name: 'scan', icon: 'qrcode-scan'},
    {name: 'shoot', icon: 'movie-open-outline'},
];

export const GuideScreen = ({navigation}) => {
    const {t} = useTranslation();
    const [guideSeen, setGuideSeen] = useSetting('guideSeen');
    const [current, setCurrent] = useState(0);
    const pager = useRef(null);
    const isLast = current === PAGES.length - 1;

    const finish = () => (guideSeen ? navigation.goBack() : setGuideSeen(true));

    const footer = (
        <>
            <Button label={t('guide.previous')} disabled={current === 0} onPress={() => pager.current.setPage(current - 1)} />
            <View
                accessible
                role="img"
                aria-label={t('guide.page', {number: current + 1, total: PAGES.length})}
                style={[layout.fill, layout.row, layout.centred]}
            >
                {PAGES.map(({name}, index) => (
                    <Icon key={name} name={index === current ? 'circle' : 'circle-outline'} size={10} tone="accent" />
                ))}
            </View>
            <Button kind="primary" label={t(isLast ? 'common.done' : 'guide.next')} onPress={isLast ? finish : () => pager.current.setPage(current + 1)} />
        </>
    );

    return (
        <Page title={t('guide.title')} scrolls={false} footer={footer}>
            <PagerView ref={pager} style={layout.fill} onPageSelected={({nativeEvent}) => setCurrent(nativeEvent.position)}>
                {PAGES.map((page) => (
                    <View key={page.name} collapsable={false} style={layout.fill}>
                        <GuidePage {...page} />
                    </View>
                ))}
            </PagerView>
        </Page>
    );
};
