.notification-tray {
  position: fixed;
  inset: 52px 8px auto;
  display: grid;
  gap: 8px;
  margin: 0;
  padding: 0;
  list-style: none;
  color-scheme: light dark;
}

.notification {
  display: flex;
  align-items: flex-start;
  min-width: 0;
  border-radius: 22px;
  background: light-dark(#fbfbfb, #2c2f33);
  box-shadow: 0 8px 28px rgb(13 19 22 / 30%);
}

.notification button {
  border: 0;
  background: none;
  font:
    15px/20px -apple-system,
    'Segoe UI',
    Roboto,
    sans-serif;
  cursor: pointer;
}

.notification-content {
  display: grid;
  flex: 1;
  grid-template-columns: 38px minmax(0, 1fr);
  column-gap: 10px;
  padding: 14px 0 14px 14px;
  color: light-dark(#1b2326, #edf2f4);
  text-align: left;
}

.notification-icon {
  grid-row: span 2;
  align-self: center;
  width: 38px;
  height: 38px;
  border-radius: 9px;
  background: #f6f4ee url('../../../src/assets/logo.svg') center / 80% no-repeat;
}

.notification-content strong {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.notification-content span {
  display: -webkit-box;
  overflow: hidden;
  overflow-wrap: anywhere;
  white-space: pre-line;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 4;
}

.notification .notification-dismiss {
  padding: 14px;
  color: light-dark(#566267, #a3b3ba);
  font-size: 13px;
}
