body {
  margin: 0;
  background: #dfe3e2;
  color: #1b2326;
  font:
    14px -apple-system,
    'Segoe UI',
    Roboto,
    sans-serif;
}

main {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  justify-content: center;
  gap: 32px;
  padding: 24px;
}

iframe {
  border: 8px solid #1b2326;
  border-radius: 44px;
  box-shadow: 0 12px 32px rgb(13 19 22 / 25%);
}

aside {
  display: grid;
  gap: 8px;
  width: 260px;
  padding: 20px;
  border-radius: 16px;
  background: #fff;
}

h1 {
  margin: 0;
  font-size: 18px;
}

h2 {
  margin: 12px 0 0;
  color: #566267;
  font-size: 13px;
}

label,
.actions {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
}

select,
input[type='number'] {
  box-sizing: border-box;
  width: 124px;
  padding: 4px;
  font: inherit;
}

output {
  margin-bottom: 12px;
  overflow-wrap: anywhere;
}

button {
  flex: 1;
  padding: 10px;
  border: 0;
  border-radius: 999px;
  background: #ddf1ef;
  color: #00707a;
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}
