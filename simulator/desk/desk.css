body {
    display: flex;
    flex-direction: column;
    height: 100vh;
    margin: 0;
    background: #eee8d5;
    color: #073642;
    font:
        14px system-ui,
        sans-serif;
    user-select: none;
}

#stage {
    position: relative;
    flex: 1;
    overflow: hidden;
    cursor: move;
    touch-action: none;
}

#phone {
    position: absolute;
    top: 50%;
    left: 50%;
    width: 390px;
    height: 844px;
    border: 12px solid #111;
    border-radius: 36px;
    background: #111;
}

#phone.landscape {
    width: 844px;
    height: 390px;
}

footer {
    padding: 4px 16px;
    border-top: 1px solid #93a1a1;
    background: #fdf6e3;
}

footer p {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    justify-content: center;
    gap: 8px 16px;
    margin: 10px 0;
}

kbd,
button,
input {
    padding: 4px 10px;
    border: 1px solid #93a1a1;
    border-radius: 5px;
    background: #fff;
    color: inherit;
    font: inherit;
}

kbd {
    margin-right: 2px;
    padding: 1px 5px;
}

button:disabled {
    opacity: 0.45;
}

output:empty {
    display: none;
}
