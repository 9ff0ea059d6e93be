import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSetting} from '../../hooks/useSetting';
import {parseManualEntry} from '../../lib/Pairing';
import {layout, SPACE} from '../../Theme';
import {Button} from '../Button/Button';
import {Field} from '../Field/Field';

export const ManualEntry = ({disabled = false, onSubmit}) => {
    const {t} = useTranslation();
    const [lastHost] = useSetting('lastHost');
    const [lastPort] = useSetting('lastPort');
    const [entry, setEntry] = useState({host: lastHost, port: String(lastPort), code: ''});
    const [errors, setErrors] = useState({});

    const submit = () => {
        const parsed = parseManualEntry(entry);

        setErrors(parsed.errors ?? {});

        if (!parsed.errors) {
            onSubmit(parsed);
        }
    };

    const field = (name) => ({
        label: t(`connect.${name}`),
        value: entry[name],
        error: errors[name] && t(`connect.entryErrors.${errors[name]}`),
        returnKeyType: 'go',
        onChangeText: (text) => setEntry((before) => ({...before, [name]: text})),
        onSubmitEditing: submit,
    });

    return (
        <>
            <Field {...field('host')} keyboardType="url" />
            <View style={styles.pair}>
                <Field {...field('port')} keyboardType="number-pad" style={layout.fill} />
                <Field {...field('code')} keyboardType="ascii-capable" autoCapitalize="characters" autoComplete="off" style={styles.code} />
            </View>
            <Button kind="primary" label={t('connect.connect')} disabled={disabled} onPress={submit} />
        </>
    );
};

const styles = StyleSheet.create({
    pair: {flexDirection: 'row', gap: SPACE.medium},
    code: {flex: 2},
});
