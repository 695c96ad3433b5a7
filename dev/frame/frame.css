html {
  color-scheme: light dark;
  background: light-dark(#ced6da, #05080a);
  font:
    14px/1.45 system-ui,
    sans-serif;
}
body {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  justify-content: center;
  gap: 32px;
  margin: 20px;
}
iframe {
  display: block;
  border: 8px solid #121d22;
  border-radius: 36px;
}
aside {
  width: 260px;
}
h1 {
  display: flex;
  align-items: center;
  gap: 10px;
  font-size: 18px;
}
h2 {
  margin: 24px 0 6px;
  font-size: 14px;
}
label {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 28px;
}
ul {
  margin: 0;
  padding: 0;
  list-style: none;
}
ul:empty::before {
  content: 'Nothing yet.';
}
p {
  margin-top: 24px;
}
