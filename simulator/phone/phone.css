@font-face {
    font-family: Pretendard-Regular;
    src: url('../../assets/fonts/Pretendard-Regular.otf');
}

@font-face {
    font-family: Pretendard-SemiBold;
    src: url('../../assets/fonts/Pretendard-SemiBold.otf');
}

@font-face {
    font-family: MaterialDesignIcons;
    src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body,
#root {
    display: flex;
    width: 100%;
    height: 100%;
    margin: 0;
    overflow: hidden;
    user-select: none;
    -webkit-tap-highlight-color: transparent;
}

* {
    scrollbar-width: none;
}

.fill {
    position: absolute;
    inset: 0;
    width: 100%;
    height: 100%;
    object-fit: contain;
    pointer-events: none;
}
