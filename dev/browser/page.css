@font-face {
    font-family: Poppins-Regular;
    src: url("../../assets/fonts/Poppins-Regular.ttf");
}
@font-face {
    font-family: Poppins-Medium;
    src: url("../../assets/fonts/Poppins-Medium.ttf");
}
@font-face {
    font-family: Poppins-SemiBold;
    src: url("../../assets/fonts/Poppins-SemiBold.ttf");
}
@font-face {
    font-family: Poppins-Bold;
    src: url("../../assets/fonts/Poppins-Bold.ttf");
}
@font-face {
    font-family: Feather;
    src: url("@react-native-vector-icons/feather/fonts/Feather.ttf");
}

html,
body,
#root {
    height: 100%;
    margin: 0;
}
#root {
    display: flex;
}

.stand-in {
    box-sizing: border-box;
    min-width: 0;
    min-height: 50px;
    padding: 0 8px;
    border: 1px solid #9e9e9e;
    border-radius: 8px;
    background: white;
    color: #212121;
    font: 14px Poppins-Regular;
}
.viewfinder {
    margin: auto;
}
.banner {
    position: fixed;
    z-index: 1;
    top: 4px;
    left: 50%;
    width: calc(100% - 208px);
    max-width: 360px;
    transform: translateX(-50%);
    box-shadow: 0 4px 10px rgb(0 0 0 / 25%);
    font-size: 12px;
}
.document-preview[open] {
    display: grid;
    grid-template: 1fr auto / 1fr 1fr;
    gap: 8px;
    width: 800px;
    height: 85%;
    padding: 8px;
    border: 0;
    border-radius: 12px;
}
.document-preview iframe {
    grid-column: span 2;
    width: 100%;
    height: 100%;
    border: 0;
}
