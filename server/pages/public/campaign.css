.top p {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0.5rem;
  margin-top: 0.5rem;
}
.chip,
.live {
  padding: 0.125rem 0.625rem;
  border-radius: 1rem;
  background: #fff;
  color: var(--navy);
  font-size: 0.8125rem;
  font-weight: 600;
}
.live {
  visibility: hidden;
  background: #dcfce7;
  color: #166534;
}
.live::before {
  content: '● ';
}
.connected .live {
  visibility: visible;
}
.cards > div,
.hero > div {
  display: grid;
  align-content: start;
  gap: 1rem;
}
.hero .amount {
  color: var(--money);
}
progress,
.bar {
  display: block;
  width: 100%;
  height: 0.75rem;
  border: 0;
  border-radius: 1rem;
  background: var(--border);
  overflow: hidden;
  appearance: none;
}
::-webkit-progress-bar {
  background: none;
}
::-webkit-progress-value {
  border-radius: 1rem;
  background: linear-gradient(90deg, #059669, #10b981);
  transition: width 0.4s;
}
::-moz-progress-bar {
  background: #059669;
}
.figures {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  gap: 0.25rem 1rem;
}
.figures,
figure {
  color: var(--muted);
}
.hero b {
  color: #111827;
}
.notice,
.aside {
  padding: 0.25rem 0.75rem;
  border-radius: 0.75rem;
  background: var(--page);
}
.notice {
  padding: 0.75rem;
}
.aside > :first-child {
  border: 0;
}
figure {
  display: flex;
  align-items: center;
  gap: 1rem;
  padding-top: 1rem;
  border-top: 1px solid var(--border);
  font-size: 0.875rem;
}
figure svg {
  flex: none;
  width: 5.5rem;
  stroke: #111827;
  shape-rendering: crispEdges;
}
figure b {
  display: block;
  font-size: 1.25rem;
  letter-spacing: 0.1em;
}
.cover {
  width: 100%;
  aspect-ratio: 16 / 10;
  border-radius: 0.75rem;
  object-fit: cover;
}
.typed {
  white-space: pre-line;
}
.dot {
  margin-right: 0.5rem;
  width: 0.75rem;
  height: 0.75rem;
  border-radius: 50%;
}
#feed b {
  color: var(--money);
}
.new {
  animation: arrive 2s;
}
@keyframes arrive {
  from {
    background: #dcfce7;
  }
}
@media (min-width: 56rem) {
  h1 {
    font-size: 2rem;
  }
  .cards {
    grid-template-columns: 1fr 1fr;
  }
  section {
    padding: 1.5rem;
  }
  .hero {
    grid-column: 1 / -1;
    grid-template-columns: 1fr 14rem;
    gap: 3rem;
  }
  .hero > div {
    align-content: space-between;
  }
  .hero .amount {
    font-size: min(5.5rem, 6.2vw);
  }
  .figures,
  .hero h2 {
    font-size: 1.375rem;
  }
  figure {
    flex-direction: column;
    padding: 0;
    border: 0;
    text-align: center;
  }
  figure svg {
    width: 100%;
  }
}
