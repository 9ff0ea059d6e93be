import {Children, useImperativeHandle, useLayoutEffect, useRef, useState} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';

const PagerView = ({ref, initialPage = 0, onPageSelected, style, children}) => {
    const scroller = useRef(null);
    const [page, setPage] = useState(initialPage);
    const [size, setSize] = useState({width: 0, height: 0});

    const select = (position) => {
        if (position !== page) {
            setPage(position);
            onPageSelected?.({nativeEvent: {position}});
        }
    };

    useImperativeHandle(ref, () => ({setPage: select, setPageWithoutAnimation: select}));

    useLayoutEffect(() => {
        scroller.current.scrollTo({x: page * size.width, animated: false});
    }, [page, size.width]);

    return (
        <View style={style} onLayout={({nativeEvent: {layout}}) => setSize({width: layout.width, height: layout.height})}>
            <ScrollView
                ref={scroller}
                horizontal
                pagingEnabled
                style={StyleSheet.absoluteFill}
                onScroll={({nativeEvent}) => select(Math.round(nativeEvent.contentOffset.x / size.width))}
            >
                {Children.toArray(children).map((child, index) => (
                    <View key={child.key} style={[styles.page, size]} aria-hidden={index !== page}>
                        {child}
                    </View>
                ))}
            </ScrollView>
        </View>
    );
};

const styles = StyleSheet.create({page: {overflow: 'hidden'}});

export default PagerView;
