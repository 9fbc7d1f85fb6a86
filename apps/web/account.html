<script type="module" src="/src/account/main.tsx"></script>
