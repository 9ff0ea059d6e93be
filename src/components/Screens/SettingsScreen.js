import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {useSetting} from '../../hooks/useSetting';
import {logScale} from '../../lib/OpticsScales';
import {COLOR_SCHEMES, POSE_RATES_HZ, SETTING_RANGES} from '../../lib/Settings';
import {linearScale} from '../../lib/SliderScales';
import {selectHasCapability, selectIsOperator} from '../../reducers/selectors';
import {Choices} from '../Choices/Choices';
import {Page} from '../Page/Page';
import {Section} from '../Section/Section';
import {SettingRow} from '../SettingRow/SettingRow';
import {SettingSlider} from '../SettingSlider/SettingSlider';
import {SettingSwitch} from '../SettingSwitch/SettingSwitch';

const MOTION_SCALE = logScale(SETTING_RANGES.motionScale);

const SMOOTHING = linearScale(SETTING_RANGES.smoothing, 0.05, [0, 0.25, 0.5, 0.75, 1]);

const SENSITIVITY = linearScale(SETTING_RANGES.joystickSensitivity, 0.1, [0.1, 0.5, 1, 1.5, 2]);

const NO_NUMERALS = [];

const times = (factor) => `${factor}×`;

export const SettingsScreen = () => {
    const {t} = useTranslation();
    const isOperator = useSelector(selectIsOperator);
    const hasPlayback = useSelector(selectHasCapability('playback'));
    const [colorScheme, setColorScheme] = useSetting('colorScheme');
    const [poseRateHz, setPoseRateHz] = useSetting('poseRateHz');

    const smoothingText = (amount) => (amount === 0 ? t('settings.off') : `${Math.round(amount * 100)}%`);

    return (
        <Page title={t('settings.title')}>
            {isOperator && (
                <>
                    <Section title={t('settings.movement')}>
                        <SettingSlider name="scaleHorizontal" scale={MOTION_SCALE} format={times} />
                        <SettingSlider name="scaleVertical" scale={MOTION_SCALE} format={times} />
                        <SettingSlider name="smoothing" scale={SMOOTHING} format={smoothingText} numerals={NO_NUMERALS} />
                        <SettingSlider name="joystickSensitivity" scale={SENSITIVITY} format={times} />
                        <SettingSwitch name="level" />
                        <SettingRow label={t('settings.poseRateHz')} note={t('settings.notes.poseRateHz')}>
                            <Choices
                                label={t('settings.poseRateHz')}
                                options={POSE_RATES_HZ}
                                labelOf={(rate) => `${rate} Hz`}
                                value={poseRateHz}
                                onChange={setPoseRateHz}
                            />
                        </SettingRow>
                    </Section>
                    <Section title={t('settings.locks')}>
                        <SettingSwitch name="lockHeight" />
                        <SettingSwitch name="lockPosition" />
                        <SettingSwitch name="lockTilt" />
                        <SettingSwitch name="lockRoll" />
                    </Section>
                    <Section title={t('takes.title')}>
                        <SettingSwitch name="countdown" />
                        {hasPlayback && <SettingSwitch name="playWithRec" />}
                    </Section>
                </>
            )}
            <Section title={t('settings.colorScheme')}>
                <Choices
                    label={t('settings.colorScheme')}
                    options={COLOR_SCHEMES}
                    labelOf={(scheme) => t(`settings.schemes.${scheme}`)}
                    value={colorScheme}
                    onChange={setColorScheme}
                />
            </Section>
        </Page>
    );
};
