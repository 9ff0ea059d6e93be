import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {parsePairingText} from '../../lib/Pairing';
import {connect} from '../../reducers/connection';
import {selectConnectFailure, selectStatus} from '../../reducers/selectors';
import {ConnectProgress} from '../ConnectProgress/ConnectProgress';
import {HelpButton} from '../HelpButton/HelpButton';
import {ManualEntry} from '../ManualEntry/ManualEntry';
import {Page} from '../Page/Page';
import {Scanner} from '../Scanner/Scanner';
import {Section} from '../Section/Section';

export const ConnectScreen = () => {
    const {t} = useTranslation();
    const dispatch = useDispatch();
    const isConnecting = useSelector((state) => selectStatus(state).state === 'connecting');
    const linkFailure = useSelector(selectConnectFailure);
    const [pairing, setPairing] = useState(null);
    const lastScan = useRef(null);
    const page = useRef(null);

    const pair = (next) => {
        setPairing(next);
        Keyboard.dismiss();
        page.current.scrollTo({y: 0});

        if (!next.error) {
            dispatch(connect(next));
        }
    };

    // The scanner reports a code on every frame, and repeating a wrong one would run into the companion's rate limit.
    const scan = (text) => {
        if (text !== lastScan.current && !isConnecting) {
            lastScan.current = text;
            pair(parsePairingText(text));
        }
    };

    return (
        <Page title={t('connect.title')} action={<HelpButton />} scrollRef={page}>
            <Section>
                <ConnectProgress failure={pairing?.error ?? linkFailure} onRetry={pairing?.hosts && (() => pair(pairing))} />
                <Scanner onScan={scan} />
            </Section>
            <Section title={t('connect.byHand')}>
                <ManualEntry disabled={isConnecting} onSubmit={pair} />
            </Section>
        </Page>
    );
};
