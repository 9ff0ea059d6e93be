import {FlatList, StyleSheet} from 'react-native';
import {layout, SPACE} from '../../Theme';
import {Page} from '../Page/Page';

export const ListPage = ({items, renderItem, keyOf = ({id}) => id, intro, empty, ...page}) => (
    <Page scrolls={false} {...page}>
        <FlatList
            data={items}
            renderItem={({item, index}) => renderItem(item, index)}
            keyExtractor={keyOf}
            ListHeaderComponent={intro}
            ListEmptyComponent={empty}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[layout.column, styles.list]}
        />
    </Page>
);

const styles = StyleSheet.create({
    list: {gap: SPACE.medium, paddingVertical: SPACE.large},
});
