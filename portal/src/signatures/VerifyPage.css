.verify-drop {
  outline: 1.5px dashed var(--outline);
  outline-offset: -10px;

  .button {
    align-self: center;
  }
}

.verify-over {
  outline-color: var(--accent);
}

.verify-verdict {
  animation: rise 0.4s var(--spring);

  .message {
    padding: 12px 0 4px;
  }

  .message-actions {
    margin-top: 4px;
  }
}

.verify-signers {
  margin: 0;
  padding: 0;
  font-size: var(--type-row);

  li {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    justify-content: space-between;
    gap: 12px;
    margin-top: 16px;
    padding-top: 16px;
    border-top: 1px solid var(--hairline);
    overflow-wrap: anywhere;
  }

  .sign-paper {
    width: 180px;
    height: 68px;
    padding: 12px 16px;
  }
}
