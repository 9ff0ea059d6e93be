<!doctype html>
<html lang="en">
    <head>
        <meta charset="utf-8" />
        <title>Camera Remote simulator</title>
        <link rel="icon" href="data:," />
        <link rel="stylesheet" href="./desk/desk.css" />
    </head>
    <body>
        <main id="stage">
            <iframe id="phone" title="The phone's screen" src="./phone.html"></iframe>
        </main>
        <footer>
            <p>
                <span><kbd>W</kbd><kbd>A</kbd><kbd>S</kbd><kbd>D</kbd> walk</span>
                <span><kbd>Q</kbd><kbd>E</kbd> down, up</span>
                <span><kbd>←</kbd><kbd>↑</kbd><kbd>↓</kbd><kbd>→</kbd> or drag beside the phone to aim</span>
                <span><kbd>Z</kbd><kbd>X</kbd> roll</span>
                <span><kbd>Shift</kbd> faster</span>
            </p>
            <p>
                <button id="turn">Turn the phone</button>
                <button id="choose-trace">Replay a trace…</button>
                <input id="trace" type="file" hidden />
                <input id="qr" aria-label="Text of the QR code that the camera sees" placeholder="QR text to scan: ws://…" />
                <output id="message"></output>
            </p>
        </footer>
        <script type="module" src="./desk/main.js"></script>
    </body>
</html>
