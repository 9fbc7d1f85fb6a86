<script type="module" src="/src/book/main.tsx"></script>
